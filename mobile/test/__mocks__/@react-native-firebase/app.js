export const getApps = jest.fn(() => []);
