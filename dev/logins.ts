/** The SQL login that the demo server accepts. */
export const demoLogin = { user: 'demo', password: 'Culvert-demo-1', database: 'shop' };
