import { marked } from 'marked';
import { useMemo } from 'react';
import MarkdownBlock from './MarkdownBlock.js';

/** Renders the guide's Markdown as native views: headings, paragraphs, lists, quotes and tables. */
const Markdown = ({ source }) => {
  const tokens = useMemo(
    () => marked.lexer(source).filter(({ type }) => type !== 'space'),
    [source],
  );

  return tokens.map((token, index) => <MarkdownBlock key={index} token={token} />);
};

export default Markdown;
