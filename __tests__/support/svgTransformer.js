/** Jest transform that turns an SVG file into an empty react-native-svg element. */
module.exports = {
  process() {
    return {code: "module.exports = require('react-native-svg').Svg;"};
  },
};
