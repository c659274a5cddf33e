// The `require` build of @breezystack/lamejs declares a variable and exports nothing. Metro loads
// the ES module build; Jest needs the export appended to run the same encoder.
module.exports = {
  process: (sourceText) => ({ code: `${sourceText}\nmodule.exports = lamejs;` }),
};
