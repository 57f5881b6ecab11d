// Node 20 lacks this. Expo's dev server calls it on every reload, and Metro for its progress bar.
Promise.withResolvers ??= () => {
  const resolvers = {};
  resolvers.promise = new Promise((resolve, reject) => Object.assign(resolvers, { resolve, reject }));
  return resolvers;
};
