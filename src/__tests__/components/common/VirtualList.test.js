import { render, screen } from '@testing-library/react-native';
import { Text, VirtualList } from '../../../components/common';

jest.useFakeTimers();

const renderItem = ({ item }) => <Text>{item}</Text>;

const findLayoutHandler = element =>
  element.props.onLayout ?? findLayoutHandler(element.parent);

it('ignores the layout event of a row that was removed', async () => {
  await render(<VirtualList data={['Cash', 'Bank']} renderItem={renderItem} />);
  const handleLayout = findLayoutHandler(screen.getByText('Bank'));

  await screen.rerender(
    <VirtualList data={['Cash']} renderItem={renderItem} />,
  );

  expect(() =>
    handleLayout({ nativeEvent: { layout: { width: 400, height: 48 } } }),
  ).not.toThrow();
});
