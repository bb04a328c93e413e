export const HOLIDAY_PAGES = [
  {
    id: 'metra-holiday-trains',
    section: 'holiday',
    title: 'Metra’s holiday trains',
    version: 1,
    markdown: `
## Metra’s holiday trains

These extra trains need a ticket bought ahead at [shop.metra.com](https://shop.metra.com), and they sell out. The last schedule we have is from 2025, when a ticket cost $10.

| Past dates, 2025 | Lines |
| --- | --- |
| December 6 | MD-W, BNSF |
| December 13 | ME, RI, UP-NW |
| December 20 | ME |
`,
  },
  {
    id: 'sunday-schedule-days',
    section: 'holiday',
    title: 'Sunday schedule days',
    version: 1,
    markdown: `
## Days on a Sunday schedule

CTA runs its Sunday schedule on:

- New Year’s Day
- Memorial Day
- Independence Day
- Labor Day
- Thanksgiving
- Christmas

Metra runs its Sunday schedule on Christmas and New Year’s Day, with no HC, NCS or SWS trains. On any holiday, the boards show the times that each agency has published for that day.
`,
  },
];
