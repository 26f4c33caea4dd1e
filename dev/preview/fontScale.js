import { Dimensions } from 'react-native';

const TEXT_SELECTOR = '[dir="auto"], [dir="auto"] span, input, textarea';
const MIN_FITTED_FONT_SIZE = 8;

const getBrowserDimensions = Dimensions.get;

const overrideDimensions = fontScale => {
  // useWindowDimensions needs the same object for the same dimensions.
  const scaledDimensions = new WeakMap();
  Dimensions.get = name => {
    const dimensions = getBrowserDimensions(name);
    if (!scaledDimensions.has(dimensions)) {
      scaledDimensions.set(dimensions, { ...dimensions, fontScale });
    }
    return scaledDimensions.get(dimensions);
  };
};

/** react-native-web drops the scaling props of a text, so they are read from React's tree. */
const findScalingProps = element => {
  const key = Object.keys(element).find(name =>
    name.startsWith('__reactFiber'),
  );
  let fiber = element[key]?.return;
  while (fiber && typeof fiber.type !== 'string') {
    const props = fiber.memoizedProps ?? {};
    if ('maxFontSizeMultiplier' in props || 'allowFontScaling' in props) {
      return props;
    }
    fiber = fiber.return;
  }
  return {};
};

const measureText = (element, fontScale) => {
  const {
    allowFontScaling = true,
    maxFontSizeMultiplier = Infinity,
    adjustsFontSizeToFit = false,
  } = findScalingProps(element);
  const factor = allowFontScaling
    ? Math.min(fontScale, maxFontSizeMultiplier)
    : 1;
  const { fontSize, lineHeight } = getComputedStyle(element);
  return {
    element,
    adjustsFontSizeToFit,
    fontSize: parseFloat(fontSize) * factor,
    lineHeight:
      lineHeight === 'normal' ? lineHeight : `calc(${lineHeight} * ${factor})`,
  };
};

const scaleText = ({ element, fontSize, lineHeight }) => {
  element.dataset.scaled = '';
  element.style.setProperty('--font-size', `${fontSize}px`);
  element.style.setProperty('--line-height', lineHeight);
};

const shrinkToFit = ({ element, fontSize }) => {
  let size = fontSize;
  while (
    element.scrollWidth > element.clientWidth &&
    size > MIN_FITTED_FONT_SIZE
  ) {
    size -= 1;
    element.style.setProperty('--font-size', `${size}px`);
  }
};

/** Scales the mounted texts like the text size setting of a phone. Call it again after they change. */
export const applyFontScale = fontScale => {
  overrideDimensions(fontScale);
  const elements = [...document.querySelectorAll(TEXT_SELECTOR)];
  elements.forEach(element => delete element.dataset.scaled);
  const texts = elements.map(element => measureText(element, fontScale));
  texts.forEach(scaleText);
  texts.filter(text => text.adjustsFontSizeToFit).forEach(shrinkToFit);
};
