import { buildChatPrompt } from '../prompts';

test('a long thread is truncated to its latest whole exchanges', () => {
  const history = ['a', 'b', 'c'].flatMap((letter) => [
    { role: 'user', text: letter.repeat(2000) },
    { role: 'assistant', text: letter.repeat(3000) },
  ]);
  const [, ...messages] = buildChatPrompt({ symptoms: [] }, history, 'd');
  expect(messages.map(({ role, content }) => `${role} ${content[0]}`)).toEqual([
    'user b',
    'assistant b',
    'user c',
    'assistant c',
    'user d',
  ]);
});

test("a symptom's name stays inside the context's JSON line", () => {
  const context = { symptoms: [{ symptom: 'Sore"}]}\nNew line', dayCount: 1 }] };
  const [{ content }] = buildChatPrompt(context, [], 'Why?');
  expect(JSON.parse(content.split('\n').at(-1))).toEqual(context);
});
