export const fakeModel = { complete: async () => null };
