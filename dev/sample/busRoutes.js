const createRoute = (id, name, headwayMinutes, headsigns, legs) => ({
  id,
  name,
  headwayMinutes,
  headsigns,
  legs: legs.map(([street, from, to]) => ({ street, from, to })),
});

/** Legs run north or east. headsigns holds that direction's sign, then the opposite one's. */
// prettier-ignore
export const BUS_ROUTES = [
  createRoute('8', 'Halsted', 10, ['Grace', '79th'], [['Halsted', '79th Street', 'Grace']]),
  createRoute('9', 'Ashland', 10, ['Irving Park', '95th'], [['Ashland', '95th Street', 'Irving Park']]),
  createRoute('12', 'Roosevelt', 11, ['Michigan', 'Central'], [['Roosevelt', 'Central', 'Michigan']]),
  createRoute('20', 'Madison', 9, ['Michigan', 'Austin'], [['Madison', 'Austin', 'Michigan']]),
  createRoute('22', 'Clark', 10, ['Howard', 'Harrison'], [['Clark', 'Harrison', 'Howard']]),
  createRoute('29', 'State', 12, ['Grand', '95th Red Line'], [['State', '95th Street', 'Grand']]),
  createRoute('36', 'Broadway', 13, ['Devon', 'Harrison'], [
    ['Clark', 'Harrison', 'Diversey'],
    ['Broadway', 'Wellington', 'Devon'],
  ]),
  createRoute('49', 'Western', 9, ['Berwyn', '79th'], [['Western', '79th Street', 'Berwyn']]),
  createRoute('66', 'Chicago', 8, ['Fairbanks', 'Austin'], [['Chicago', 'Austin', 'Fairbanks']]),
  createRoute('77', 'Belmont', 9, ['Sheridan', 'Cumberland'], [['Belmont', 'Cumberland', 'Sheridan']]),
  createRoute('152', 'Addison', 14, ['Broadway', 'Cumberland'], [['Addison', 'Cumberland', 'Broadway']]),
];
