import {expect, test} from 'vitest';
import {renderEmail} from './renderEmail.js';

test('escapes markup in the title and the paragraphs', () => {
  const {html} = renderEmail({language: 'en', title: '<b>Acme</b>', paragraphs: ['<script>']});

  expect(html).toContain('&lt;b&gt;Acme&lt;/b&gt;');
  expect(html).not.toContain('<script>');
});

test('writes the action URL into the plain-text part', () => {
  const action = {label: 'Open', url: 'https://portico.example.test/visits'};

  const {text} = renderEmail({language: 'en', title: 'Approved', paragraphs: [], action});

  expect(text).toBe('Approved\n\nOpen: https://portico.example.test/visits');
});
