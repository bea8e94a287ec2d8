import { html } from '../../../src/formats/report/html';

describe('html', () => {
  test('escapes every markup character in a value', () => {
    expect(String(html`${`<>&"'`}`)).toBe('&lt;&gt;&amp;&quot;&#39;');
  });

  test('does not escape a nested template again', () => {
    expect(String(html`<p>${html`<b>${'&'}</b>`}</p>`)).toBe(
      '<p><b>&amp;</b></p>',
    );
  });

  test('escapes and concatenates the items of an array', () => {
    expect(String(html`${['<', ['>']]}`)).toBe('&lt;&gt;');
  });

  test('omits null, undefined and false but keeps zero', () => {
    expect(String(html`${[null, undefined, false, 0]}`)).toBe('0');
  });
});
