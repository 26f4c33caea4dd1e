/** Returns the bundles that contain the product, directly or through other bundles. The direct ones come first. */
export const findEnclosingBundles = (products, productId) => {
  const bundles = products.filter(product => product.bundleItems.length > 0);
  const findParents = id =>
    bundles.filter(bundle =>
      bundle.bundleItems.some(item => item.productId === id),
    );

  const enclosingBundles = new Set(findParents(productId));
  // Set iteration also visits the elements that are added during it.
  enclosingBundles.forEach(bundle =>
    findParents(bundle.id).forEach(parent => enclosingBundles.add(parent)),
  );
  return [...enclosingBundles];
};
