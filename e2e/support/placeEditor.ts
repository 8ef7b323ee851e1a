import { test as baseTest, expect } from './fixtures';

export const OFFICE_ADDRESS = 'Havnegade 12, 1058 Copenhagen';
export const HOME_ADDRESS = 'Birkevej 7, 2200 Copenhagen';

function createEditorPage(device) {
  const { page, phone } = device;
  const editor = {
    nameInput: phone.getByRole('textbox', { name: 'Name' }),
    addressInput: phone.getByRole('textbox', { name: 'Address' }),
    searchResults: phone.getByRole('group', { name: 'Search results' }),
    preview: phone.getByRole('img', { name: /^Map of the/ }),
    getSwitch: (name) => phone.getByRole('switch', { name }),

    async openNewPlace(existingPlaces = []) {
      await device.launchWithPlaces(existingPlaces);
      await device.openTab('Places');
      await device.getButton(/^Add (your first )?place$/).click();
    },

    async openSavedPlace(name) {
      await device.openTab('Places');
      await phone.getByRole('button', { name: `${name}, ` }).click();
    },

    async searchAddress(query) {
      await editor.addressInput.fill(query);
      await device.getButton('Search').click();
    },

    async chooseAddress(address) {
      await editor.searchAddress(address.split(' ')[0]);
      await device.getButton(address).click();
    },

    waitUntilClosed: () => expect(phone.getByRole('heading', { name: /^Places$/ })).toBeVisible(),

    /** Resolves to the stored places, in creation order. */
    async savePlace() {
      await device.getButton('Save').click();
      await editor.waitUntilClosed();
      return editor.readPlaces();
    },

    readPlaces: () =>
      page.evaluate(() =>
        window.daymark.services.store.transact(({ state }) =>
          state.places
            .filter((place) => !place.deleted)
            .sort((left, right) => left.createdAt.localeCompare(right.createdAt)),
        ),
      ),
  };
  return editor;
}

export const test = baseTest.extend({
  editor: ({ device }, provide) => provide(createEditorPage(device)),
});
