// Hermes refuses to compile `import(address)`, and Metro leaves one in that is marked `webpackIgnore`.
// The ZIP library has one, for codecs of the caller's own, which this app never registers.
module.exports = ({ template }) => ({
  visitor: {
    CallExpression(call) {
      if (!call.get('callee').isImport() || call.get('arguments.0').isStringLiteral()) return;
      call.replaceWith(template.expression.ast`Promise.reject(new Error('No module can load.'))`);
    },
  },
});
