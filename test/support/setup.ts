beforeEach(() => {
  // logFailure reports the failures that tests inject.
  jest.spyOn(console, 'info').mockImplementation(() => undefined);
});
