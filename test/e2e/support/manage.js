/** Opens the hub from Profile, then the tile whose name starts with `title`. */
export async function openHubTile(app, title) {
  await app.getTab('Profile').click();
  await app.getButton('Manage').click();
  await app.getButton(RegExp(`^${title}`)).click();
}
