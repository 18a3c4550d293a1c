import '@/i18n';
import { render, screen } from '@testing-library/react-native';
import { FlatList, Modal, ScrollView } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { Sheet } from '@/components/ui';

// The preset's stand-in leaves out the contexts that the real one resets.
jest.unmock('react-native/Libraries/Modal/Modal');

const list = (header = undefined) => <FlatList data={[]} renderItem={() => null} ListHeaderComponent={header} />;

test('a list in a sheet scrolls by itself, even if the sheet was opened from inside another list', () => {
  const { unmount } = render(
    list(
      <Sheet title="Store" onClose={jest.fn()} holdsList>
        {list()}
      </Sheet>,
    ),
  );
  expect(screen.UNSAFE_getAllByType(ScrollView)).toHaveLength(2);
  unmount();
});

test('a sheet that opens the share sheet is not drawn over the whole window, where it would hide it', () => {
  const { unmount } = render(<Sheet title="Code" onClose={jest.fn()} opensSystemSheet />);
  expect(screen.UNSAFE_queryByType(FullWindowOverlay)).toBeNull();
  expect(screen.UNSAFE_getByType(Modal)).toBeTruthy();
  unmount();
});
