/** An image names an illustration of components/guide/illustrations.js; its text is what is spoken. */
export const TUTORIAL_PAGES = [
  {
    id: 'reading-the-board',
    section: 'tutorials',
    title: 'Reading the board',
    version: 1,
    markdown: `
## Find your stop

Each card is one stop, with your walk to it. Each row is one route and where it is heading.

![Belmont, a 4 minute walk away, with three Red Line times to Howard: too late, tight and comfortable](stopCard)

## Pick a time you can make

Every time is colored by what is left after your walk. The line under the destination tells you when to leave.

![Green with a check is comfortable, amber with a bolt is tight, and red with a cross is too late](catchLegend)

## Know how sure it is

A filled time with a signal mark comes from the vehicle itself. An outlined time comes from the timetable.

![A live time and a scheduled time](timeSources)

## Make it yours

Walk faster or slower than most? Change your walking speed in Settings, and every color follows.
`,
  },
  {
    id: 'following-a-trip',
    section: 'tutorials',
    title: 'Following a trip',
    version: 1,
    markdown: `
## Tap a time

On any board, tap the time of the bus or train you will take. Already aboard? Open the stop and look under **Just left**.

![Belmont, with three Red Line times to tap](stopCard)

## Choose where to get off

The list shows every stop ahead, with step-free stations and transfers.

![The stops after Belmont, ending at Clark/Division](tripStops)

## Ride along

The map follows your vehicle and counts down the stops. Tap a stop ahead to see which connections you can make there.

In a tunnel, the last known times stay on screen until the signal returns.

## Come and go

Leave the map whenever you like. A bar above the tabs leads back, even after you close the app.
`,
  },
  {
    id: 'first-bus-ride',
    section: 'tutorials',
    title: 'Your first bus ride',
    version: 1,
    markdown: `
## Stand on the right side

Most corners have a stop for each direction, often with the same name. Check the direction under the name.

![Clark and Belmont, southbound, with times for the 22 bus](busStopCard)

## Check the sign

Match the number and destination on the front of the bus with the row in the app.

## Pay as you board

Tap a Ventra Card for $2.25, which includes 2 transfers within 2 hours. You can also tap a contactless bank card, or pay $2.50 in exact cash.

Every CTA bus is accessible.

## Ask for your stop

Follow your trip in the app. When your stop is next, pull the cord or press a stop button.
`,
  },
  {
    id: 'first-l-ride',
    section: 'tutorials',
    title: 'Your first L ride',
    version: 2,
    markdown: `
## Know your color

The L is Chicago’s rapid transit, above ground and below. Its eight lines are named by color.

![The eight L lines: Blue, Brown, Green, Orange, Pink, Purple, Red and Yellow](railLines)

Several stations share a name but are miles apart, so check the line as well.

## Tap in

Tap a Ventra Card at the gate for $2.50, or $5.00 from O’Hare. You can also tap a contactless bank card. For cash, use the vending machine first.

## Pick your platform

Trains are signed with where they are heading, like the rows in the app.

![Belmont, with Red Line trains to Howard](stopCard)

## Around the Loop

Brown, Orange, Pink and Purple Express trains circle downtown and head back out. They are signed **Loop** on the way in, and with their home terminal once they get there.

## Need an elevator?

Not every station is step-free. Turn on the **Step-free** filter to see the ones that are, with any elevator outage.
`,
  },
  {
    id: 'first-metra-ride',
    section: 'tutorials',
    title: 'Your first Metra ride',
    version: 1,
    markdown: `
## Go to the right station

Metra trains link downtown with the suburbs, and each line has its own downtown terminal.

| Terminal | Lines |
| --- | --- |
| Union Station | BNSF, HC, MD-N, MD-W, NCS, SWS |
| Ogilvie | UP-N, UP-NW, UP-W |
| LaSalle Street | RI |
| Millennium | ME |

The HC, NCS and SWS lines do not run on weekends.

## Check that it stops for you

An **Express** skips stations. Tap a train’s time to see each stop it makes.

![Union Station, with an all-stops train and an express](metraCard)

## Buy your ticket first

Use the Ventra app or a vending machine. A One-Way costs $3.75 to $6.75, by zone.

## Show it on board

There are no gates. Activate your ticket as you board, and show it to the conductor.
`,
  },
];
