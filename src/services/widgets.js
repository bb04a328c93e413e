import { Platform } from 'react-native';
import { COLORS } from '../config/theme.js';
import { WIDGET_NAME } from '../config/widgets.js';

function createIosWidgets() {
  const backgrounds = { light: COLORS.light.surface, dark: COLORS.dark.surface };

  return {
    async publish(timeline) {
      const widget = require('../widgets/ios/departuresWidget.js').default;
      widget.updateTimeline(
        timeline.map(({ startsAt, content }) => ({
          date: new Date(startsAt),
          props: { ...content, backgrounds },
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
        renderWidget: ({ width }) => ({
          light: <DeparturesWidget content={content} width={width} colors={COLORS.light} />,
          dark: <DeparturesWidget content={content} width={width} colors={COLORS.dark} />,
        }),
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
