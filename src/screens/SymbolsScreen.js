import { Fragment } from 'react';
import CatchLegend from '../components/board/CatchLegend.js';
import Card from '../components/common/Card.js';
import Screen from '../components/common/Screen.js';
import SectionLabel from '../components/common/SectionLabel.js';
import { getSymbolGroups } from '../components/guide/symbolGroups.js';
import SymbolRow from '../components/guide/SymbolRow.js';
import TimeSourceLegend from '../components/guide/TimeSourceLegend.js';
import { useStopCatalog } from '../hooks/useStopCatalog.js';

const SymbolsScreen = () => {
  const groups = getSymbolGroups(useStopCatalog());

  return (
    <Screen title="Symbols">
      <SectionLabel>Can you catch it?</SectionLabel>
      <CatchLegend />
      <SectionLabel>How sure is the time?</SectionLabel>
      <TimeSourceLegend isComplete />
      {groups.map(({ title, symbols }) => (
        <Fragment key={title}>
          <SectionLabel>{title}</SectionLabel>
          <Card isList>
            {symbols.map((symbol) => (
              <SymbolRow key={symbol.title} {...symbol} />
            ))}
          </Card>
        </Fragment>
      ))}
    </Screen>
  );
};

export default SymbolsScreen;
