import { useState } from 'react';
import Screen from '../components/common/Screen.js';
import SegmentedControl from '../components/common/SegmentedControl.js';
import Markdown from '../components/guide/Markdown.js';
import { getSectionPages } from '../data/guide/index.js';

const SECTIONS_BY_ROUTE_NAME = {
  Fares: { section: 'fares', title: 'Fares' },
  HowToPay: { section: 'payment', title: 'How to pay' },
};

/** Fares or How to pay: the pages of one section, one at a time. */
const GuideSectionScreen = ({ route }) => {
  const { section, title } = SECTIONS_BY_ROUTE_NAME[route.name];
  const pages = getSectionPages(section);
  const [pageIndex, setPageIndex] = useState(0);
  const options = pages.map((page, index) => ({ value: index, text: page.title }));

  return (
    <Screen title={title}>
      <SegmentedControl label={title} options={options} value={pageIndex} onChange={setPageIndex} />
      <Markdown source={pages[pageIndex].markdown} />
    </Screen>
  );
};

export default GuideSectionScreen;
