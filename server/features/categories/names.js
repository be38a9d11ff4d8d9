import { getCategoryName } from '@civar/domain/format/categories';
import { createI18n } from '@civar/domain/i18n/instance';
import { LANGUAGES } from '@civar/domain/schemas/account';
import { foldText } from '@civar/domain/text';

/** True if `category` would show the name of one of `others` in any language. */
export function hasDuplicateName(category, others) {
  const i18n = createI18n({});
  return LANGUAGES.some(language => {
    const t = i18n.getFixedT(language);
    const name = foldText(getCategoryName(category, t));
    return others.some(other => foldText(getCategoryName(other, t)) === name);
  });
}

export function generateSlug({ name, kind }, categories) {
  const usedSlugs = new Set(categories.map(({ slug }) => slug));
  const baseSlug =
    foldText(name)
      .match(/[a-z\d]+/g)
      ?.join('-') ?? kind;
  let slug = baseSlug;
  for (let suffix = 2; usedSlugs.has(slug); suffix += 1) {
    slug = `${baseSlug}-${suffix}`;
  }
  return slug;
}
