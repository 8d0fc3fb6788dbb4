// Two workers that launch the app together would each compile all of it. So one goes ahead, and
// the others take the node suites meanwhile.
const { readFileSync } = require('node:fs');

const Sequencer = require('@jest/test-sequencer').default;

module.exports = class extends Sequencer {
  sort(suites) {
    const sorted = super.sort(suites);
    const ahead = sorted.filter(({ path }) => readFileSync(path).includes('launchApp')).slice(0, 1);
    const onNode = sorted.filter(({ context }) => context.config.displayName.name === 'node');
    return [...new Set([...ahead, ...onNode, ...sorted])];
  }
};
