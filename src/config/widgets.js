/** Joins the widget's entries in app.config.js to its layouts in src/widgets/. */
export const WIDGET_NAME = 'Departures';
