/** The SQL login that the demo server accepts. */
export const demoLogin = { user: 'demo', password: 'Culvert-demo-1', database: 'shop' };

/** The demo bastion lets `user` in by this password or any key. `codeUser` must then give the one-time code too. */
export const bastionLogin = { user: 'ops', password: 'Culvert-ssh-1', codeUser: 'oncall', code: '246810' };
