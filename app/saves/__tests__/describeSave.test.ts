import { savedTime } from '../describeSave'

jest.useFakeTimers({ now: new Date(2027, 0, 7, 23, 50) })

test.each([
  [new Date(2027, 0, 7, 23, 42), 'Today at 11:42 PM'],
  [new Date(2027, 0, 6, 0, 5), 'Yesterday at 12:05 AM'],
  [new Date(2027, 0, 3, 1, 10), 'Jan 3 at 1:10 AM'],
  [new Date(2026, 11, 22, 7, 23), 'Dec 22, 2026 at 7:23 AM'],
])('%s reads "%s"', (date, text) => {
  expect(savedTime(date.toISOString())).toBe(text)
})
