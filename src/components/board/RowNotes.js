import { Fragment } from 'react';
import AppText from '../common/AppText.js';

const NO_BREAK_SPACE = '\u00A0';

/** The notes of getRowNotes on one wrapping line, or one per line when isStacked. */
const RowNotes = ({ notes, isStacked }) =>
  notes.length > 0 && (
    <AppText variant="secondary" color="secondaryText">
      {notes.map(({ text, color }, index) => (
        <Fragment key={text}>
          {index > 0 && (isStacked ? '\n' : `${NO_BREAK_SPACE}· `)}
          <AppText color={color} weight={color && 'semibold'}>
            {color ? text.replaceAll(' ', NO_BREAK_SPACE) : text}
          </AppText>
        </Fragment>
      ))}
    </AppText>
  );

export default RowNotes;
