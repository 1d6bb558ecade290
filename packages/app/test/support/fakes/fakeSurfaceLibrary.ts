// Stands in for the app side of expo-widgets, and keeps the layouts and props that it is given.

export function createWidget(name, layout, initialProps) {
  const widget = {
    name,
    layout,
    initialProps,
    props: initialProps,
    updateSnapshot: jest.fn((props) => void (widget.props = props)),
    updateTimeline: jest.fn(([{ props }]) => void (widget.props = props)),
  };
  return widget;
}

export const createLiveActivity = jest.fn(() => {
  const factory = {
    instances: [],
    getInstances: () => factory.instances,
    start: jest.fn(() => factory.instances.push({ update: jest.fn(), end: jest.fn() })),
  };
  return factory;
});

export const createCustomNotification = jest.fn(() => {
  const factory = {
    isShown: false,
    post: jest.fn(async () => void (factory.isShown = true)),
    get: async () => (factory.isShown ? {} : null),
    cancelAll: async () => void (factory.isShown = false),
  };
  return factory;
});
