import { tokenise } from './tokenise';

test.each(['S33 7ZQ', 'SK 123 853', '54.459, -3.024', '412300, 385300', '412300,385300', '412300 385300'])(
  '"%s" is a single location token',
  (text) => {
    expect(tokenise(text).map((token) => token.type)).toEqual(['location']);
  },
);
