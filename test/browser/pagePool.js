// Shares the app's origin and security headers, so the page keeps its renderer process.
const IDLE_PATH = '/app/mark.svg';

const resetPage = async (page, origin) => {
  const context = page.context();
  const otherPages = context.pages().filter(each => each !== page);
  await Promise.all(otherPages.map(each => each.close()));
  await page.goto(IDLE_PATH);
  await context.unrouteAll();

  const devTools = await context.newCDPSession(page);
  await devTools.send('Storage.clearDataForOrigin', {
    origin,
    storageTypes: 'all',
  });
  await devTools.send('Page.resetNavigationHistory');
  await devTools.detach();
};

/**
 * A pool of pages that each have a context of their own, with empty storage and history.
 * A reused page keeps the app's compiled script, which halves the CPU time of a test.
 */
export const createPagePool = (browser, baseURL) => {
  const idlePages = [];
  const reusablePages = new WeakSet();

  const openPage = async options =>
    (await browser.newContext({ baseURL, ...options })).newPage();

  return {
    /** Any context option but `viewport` gives a new page, which is not reused. */
    acquire: async ({ viewport, isReusable = true, ...options }) => {
      if (!isReusable || Object.keys(options).length > 0)
        return openPage({ viewport, ...options });
      const page = idlePages.pop() ?? (await openPage());
      reusablePages.add(page);
      await page.setViewportSize(viewport);
      return page;
    },

    release: async page => {
      if (reusablePages.has(page)) {
        await resetPage(page, baseURL);
        idlePages.push(page);
      } else {
        await page.context().close();
      }
    },
  };
};
