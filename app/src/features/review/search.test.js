import { createItemSearch } from './search';

const ITEMS = [
  { front: '표를 바꿔 주세요.', back: 'I’d like to change my ticket.' },
  { front: '사과', back: 'apple' },
];

test.each(["i'd LIKE", '바꿔주세요', '표르', ' ticket. '])(
  '"%s" finds the first item only',
  (query) => {
    expect(createItemSearch(ITEMS)(query)).toEqual([ITEMS[0]]);
  },
);

test('a blank query finds every item', () => {
  expect(createItemSearch(ITEMS)(' ')).toEqual(ITEMS);
});
