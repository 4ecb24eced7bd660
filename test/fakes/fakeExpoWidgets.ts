interface RegisteredLayout {
  /** The source text that Babel makes of a `'widget'` function. */
  layout: string;
  props: object;
}

interface FakeActivity extends RegisteredLayout {
  id: string;
  url?: string;
  staleDate?: Date;
  dismissalPolicy?: string;
}

/** What the native side of expo-widgets would hold. */
export const widgetState = {
  widgets: new Map<string, RegisteredLayout>(),
  activities: [] as FakeActivity[],
  areActivitiesEnabled: true,
};

let activityCount = 0;

export function resetWidgetState() {
  widgetState.widgets.clear();
  widgetState.activities = [];
  widgetState.areActivitiesEnabled = true;
}

export const widgetsDirectory = 'file:///shared/ExpoWidgets/';

export function createWidget(name: string, layout: string, props: object) {
  widgetState.widgets.set(name, { layout, props });
  return {
    updateSnapshot: (newProps: object) =>
      widgetState.widgets.set(name, { layout, props: newProps }),
  };
}

function wrapActivity(activity: FakeActivity) {
  return {
    getId: () => activity.id,
    update: async (props: object, staleDate?: Date) => {
      Object.assign(activity, { props, staleDate });
    },
    /** As in ActivityKit, the activity stays listed until the returned promise settles. */
    end: async (dismissalPolicy: string) => {
      activity.dismissalPolicy = dismissalPolicy;
      await Promise.resolve();
      widgetState.activities = widgetState.activities.filter((other) => other !== activity);
    },
  };
}

export function createLiveActivity(_name: string, layout: string) {
  return {
    start(props: object, url?: string, staleDate?: Date) {
      if (!widgetState.areActivitiesEnabled) throw new Error('Live Activities are disabled.');
      widgetState.activities.push({ id: String(activityCount++), layout, props, url, staleDate });
    },
    getInstances: () => widgetState.activities.map(wrapActivity),
  };
}
