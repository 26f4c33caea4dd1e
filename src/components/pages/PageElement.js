import { Image, Path, Rect } from 'react-native-svg';
import { useMediaUri } from '../../features/media/mediaHooks';
import { SvgText } from '../common';
import { buildPathData, preserveSpaces } from './pageShapes';

const PageImage = ({ imageUrl, ...bounds }) => {
  const uri = useMediaUri(imageUrl);
  return uri ? <Image {...bounds} href={{ uri }} /> : null;
};

export const PageElement = ({ element }) => {
  const { x, y, width, height, fill = 'none', stroke, strokeWidth } = element;
  const bounds = { x, y, width, height };
  const paint = { fill, stroke, strokeWidth };

  switch (element.kind) {
    case 'text':
      return (
        <SvgText
          x={x}
          y={y + element.baseline}
          fill={fill}
          fontFamily={element.font}
          fontSize={element.fontSize}
        >
          {preserveSpaces(element.text)}
        </SvgText>
      );
    case 'rect':
      return <Rect {...bounds} {...paint} rx={element.cornerRadius} />;
    case 'path':
      return (
        <Path {...paint} d={buildPathData(element)} strokeLinejoin="round" />
      );
    case 'shape':
      return <Path fill={fill} d={element.pathData} />;
    case 'image':
      return <PageImage {...bounds} imageUrl={element.imageUrl} />;
    default:
      return null;
  }
};
