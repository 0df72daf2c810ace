import {languageSchema, PAGE_PATHS} from '@gate-finder/common/api';
import type {Express} from 'express';
import type {AppContext} from '../context';
import type {PageName} from './pageText';
import {renderPage} from './renderPage';

const pageLanguageSchema = languageSchema.catch('ar');

export function addPageRoutes(app: Express, {config}: AppContext): void {
  for (const pageName of Object.keys(PAGE_PATHS) as PageName[]) {
    app.get(PAGE_PATHS[pageName], (request, response) => {
      const language = pageLanguageSchema.parse(request.query.language);
      response.send(renderPage(pageName, language, config.CONTACT_EMAIL));
    });
  }
}
