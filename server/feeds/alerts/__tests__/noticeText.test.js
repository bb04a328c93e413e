import { announcesRepair, toPlainText, toWebUrl } from '../noticeText.js';

test.each([
  ['paragraphs and breaks', '<p>One<br />\r\nTwo</p>\r\n<p>Three</p>', 'One\nTwo\n\nThree'],
  ['entities', '<p>We&rsquo;re&nbsp;at Clark &amp; Lake</p>', 'We’re at Clark & Lake'],
  ['a list', '<ul><li>One</li><li>Two</li></ul>', '• One\n• Two'],
  [
    'a link',
    'Click <a href="https://example.com/a">here</a>',
    'Click here (https://example.com/a)',
  ],
  ['a map and its heading', '<p>Text</p><h3>MAP</h3><p><img src="a.png" alt="Map"></p>', 'Text'],
  ['script and style', '<script>alert(1)</script><style>p{}</style><p>Text</p>', 'Text'],
  ['escaped markup', '<p>&lt;b&gt;Text&lt;/b&gt;</p>', '<b>Text</b>'],
  ['plain text', 'Delays < 10 min\n\nUse Lisle', 'Delays < 10 min\n\nUse Lisle'],
])('toPlainText converts %s', (_name, source, expectedText) => {
  expect(toPlainText(source)).toBe(expectedText);
});

test.each([
  ['metra.com/alerts', 'https://metra.com/alerts'],
  ['http://example.com/a', 'http://example.com/a'],
  ['javascript:alert(1)', null],
  ['', null],
])('toWebUrl("%s") is %s', (text, expectedUrl) => {
  expect(toWebUrl(text)).toBe(expectedUrl);
});

test.each([
  ['Elevator at Davis Back in Service', true],
  ['ADA access restored at Lisle', true],
  ['Elevator at Davis Out of Service, Back in Service Friday', false],
  ['ADA access at Lisle will be restored in May', false],
])('announcesRepair("%s") is %s', (header, expectedResult) => {
  expect(announcesRepair(header)).toBe(expectedResult);
});
