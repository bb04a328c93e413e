export const PAYMENT_PAGES = [
  {
    id: 'cta-payment',
    section: 'payment',
    title: 'CTA',
    version: 1,
    markdown: `
## Tap to ride

On a bus or at an L gate, tap any one of these:

- A contactless bank card, or a phone that pays with one
- A Ventra Card
- A Ventra card in Apple Wallet or Google Wallet
- A disposable Ventra Ticket

## Paying with cash

**Buses** take exact cash. A cash fare includes no transfer.

**L gates** take no cash. Load it onto a card or ticket at the station’s vending machine first.

## Getting a Ventra Card

A plastic card costs $5. Register it within 90 days and the $5 comes back as fare value.

Traveling together? One Ventra Card can pay for up to 7 riders.
`,
  },
  {
    id: 'metra-payment',
    section: 'payment',
    title: 'Metra',
    version: 1,
    markdown: `
> Metra has no card readers to tap. A conductor checks your ticket on the train.

## Buy before you board

- **In the Ventra app.** Activate the ticket as you board.
- **At a vending machine.** A paper One-Way expires after 3 hours.

Stations no longer have ticket windows.

## Buying on the train

Conductors sell One-Way tickets and the $7 Saturday, Sunday or Holiday Day Pass, for cash. They add $5 if the station where you boarded has a vending machine.

## Changing to other services

A Metra ticket includes no CTA transfer, and is not valid on the South Shore Line. For Metra, CTA and Pace on one ticket, get a Regional Day Pass in the Ventra app.
`,
  },
];
