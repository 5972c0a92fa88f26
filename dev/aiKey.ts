/** No provider knows it. */
export const testAiKey = 'test-key-0123456789';
