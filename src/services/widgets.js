import { Platform } from 'react-native';
import { WIDGET_NAME, WIDGET_PALETTES } from '../config/widgets.js';

function createIosWidgets() {
  return {
    async publish(timeline) {
      const widget = require('../widgets/ios/departuresWidget.js').default;
      widget.updateTimeline(
        timeline.map(({ startsAt, content }) => ({
          date: new Date(startsAt),
          props: { ...content, palettes: WIDGET_PALETTES },
        })),
      );
    },

    // An iOS widget only replays its timeline.
    defineRefreshTask() {},
  };
}

function createAndroidWidgets() {
  const { registerWidgetTaskHandler, requestWidgetUpdate } = require('react-native-android-widget');
  const DeparturesWidget = require('../widgets/android/DeparturesWidget.js').default;

  return {
    // An Android widget is a picture, so it shows the first entry until its next update.
    publish: ([{ content }]) =>
      requestWidgetUpdate({
        widgetName: WIDGET_NAME,
        renderWidget: ({ width, height }) => {
          const renderLayout = (palette) => (
            <DeparturesWidget content={content} width={width} height={height} palette={palette} />
          );
          return {
            light: renderLayout(WIDGET_PALETTES.light),
            dark: renderLayout(WIDGET_PALETTES.dark),
          };
        },
      }),

    defineRefreshTask(task) {
      registerWidgetTaskHandler(async ({ widgetAction }) => {
        if (widgetAction !== 'WIDGET_DELETED') await task();
      });
    },
  };
}

/**
 * publish(timeline) takes the result of buildWidgetTimeline. defineRefreshTask(task), called at
 * module scope, names the async function to run when a widget asks for new data.
 */
export const createWidgets = () =>
  Platform.OS === 'ios' ? createIosWidgets() : createAndroidWidgets();
