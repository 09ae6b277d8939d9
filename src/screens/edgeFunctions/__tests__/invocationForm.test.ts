import { buildInvocationRequest, invocationSchema, type InvocationValues } from '../invocationForm';

function createValues(values: Partial<InvocationValues>): InvocationValues {
  return { method: 'POST', keyRole: 'public', body: '', headers: [], ...values };
}

function listMessages(values: Partial<InvocationValues>) {
  return invocationSchema.safeParse(createValues(values)).error?.issues.map(({ message }) => message) ?? [];
}

describe('the invocation form', () => {
  it.each([
    ['X Trace', '1', "A header name can't contain a space."],
    ['X-Trace:', '1', `A header name can't contain ":".`],
    ['', '1', 'Enter a name for this header.'],
    ['ApiKey', '1', 'The apikey header comes from the Key field.'],
    ['Host', 'example.com', 'The phone sets Host itself.'],
    ['X-Trace', 'a\nX-Other: b', "A header value can't contain a line break."],
    ['X-Trace', 'café', `A header value can't contain "é".`],
  ])('names the problem of the header %j with the value %j', (name, value, message) => {
    expect(listMessages({ headers: [{ name, value }] })).toEqual([message]);
  });

  it('refuses a header that repeats another in a different letter case', () => {
    const headers = ['x-trace', 'X-Trace'].map((name) => ({ name, value: '1' }));

    expect(listMessages({ headers })).toEqual(['X-Trace is already in the list.']);
  });

  it('ignores the hidden body of a GET', () => {
    expect(listMessages({ method: 'GET', body: '{' })).toEqual([]);
  });

  it('trims pasted headers and drops blank ones', () => {
    const headers = [
      { name: ' X-Trace ', value: '1\n' },
      { name: '', value: ' ' },
    ];

    expect(buildInvocationRequest('echo', createValues({ headers })).headers).toEqual([['X-Trace', '1']]);
  });
});
