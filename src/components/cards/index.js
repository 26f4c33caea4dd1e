export { AmountRow } from './AmountRow';
export { Card, ListCard } from './Card';
export { CardList } from './CardList';
export { CountCard } from './CountCard';
export { DetailRow } from './DetailRow';
export { HeroFigure } from './HeroFigure';
export { ListRow } from './ListRow';
export { QuickActions } from './QuickActions';
