export { joinDetails } from './joinDetails';
export {
  BigNumber,
  Body,
  Caption,
  getTextColor,
  Heading,
  MonoLabel,
  Title,
  Typography,
  type TextTone,
} from './Typography';
export { useFormatters, type Formatters } from './useFormatters';
