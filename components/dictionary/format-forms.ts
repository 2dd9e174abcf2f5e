import { i18n } from '~/i18n/i18n';
import { wordFormsSchema, type WordForms } from '~/modules/api/schemas/dictionary';

/** Returns, for example, ["past liep", "participle gelopen"]. */
export function formatForms(forms: WordForms = {}): string[] {
    const formNames = wordFormsSchema.keyof().options.filter(name => forms[name]);
    return formNames.map(name => i18n.t(`dictionary:form.${name}`, { form: forms[name] }));
}
