export const SERVER_NAME = 'CULVERT-DEMO';
export const PRODUCT_NAME = 'Microsoft SQL Server';
export const EDITION = 'Developer Edition (64-bit)';
export const VERSION = { major: 16, minor: 0, build: 4135 };
export const PRODUCT_VERSION = `${VERSION.major}.${VERSION.minor}.${VERSION.build}.4`;
export const COLLATION_NAME = 'SQL_Latin1_General_CP1_CI_AS';

/** Only `shop` holds objects. The others are there for `USE`. */
export const DATABASES = ['master', 'tempdb', 'model', 'msdb', 'shop'].map((name, index) => ({ name, id: index + 1 }));
export const SHOP = 'shop';
