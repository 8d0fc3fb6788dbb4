// A console.error, such as React's act() warning, fails its test. One that expects it spies on it.
const { format } = require('node:util');

const logged = [];
console.error = (...parts) => void logged.push(new Error(`console.error: ${format(...parts)}`));

function failIfLogged() {
  const [first] = logged.splice(0);
  if (first) throw first;
}

afterEach(failIfLogged);
afterAll(failIfLogged);
