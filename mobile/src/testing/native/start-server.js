const { fork } = require('node:child_process');
const path = require('node:path');

const SCRIPT = path.join(__dirname, '../../../../test/support/api-for-jest.ts');

// Jest cannot load the API's test harness, which therefore runs in a process of its own.
module.exports = async () => {
  const server = fork(SCRIPT, { execArgv: ['--import', '@oxc-node/core/register'] });
  globalThis.server = server;
  process.env.TEST_SERVER = await new Promise((resolve, reject) => {
    server.once('message', resolve);
    server.once('exit', () => reject(new Error('The API for the tests did not start.')));
  });
};
