const isTest = '\\.test\\.tsx?$';
const forbid = (name, from, to) => ({ name, severity: 'error', from, to });

module.exports = {
  forbidden: [
    forbid('no-cycles', {}, { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } }),
    forbid(
      'clinical-stands-alone',
      { path: '^packages/clinical', pathNot: isTest },
      { path: '^(packages/contract|apps)' },
    ),
    forbid('contract-knows-no-app', { path: '^packages/contract', pathNot: isTest }, { path: '^apps' }),
    forbid(
      'phones-have-no-node',
      { path: '^(packages|apps/mobile/src)', pathNot: isTest },
      { dependencyTypes: ['core'] },
    ),
    forbid(
      'apps-meet-in-the-contract',
      { path: '^apps/([^/]+)/', pathNot: isTest },
      { path: '^apps/', pathNot: '^apps/$1/' },
    ),
    forbid(
      'no-stand-in-in-the-product',
      { path: '^(apps|packages)/', pathNot: isTest },
      { path: '^(test|dev|bench)/|node_modules/(msw|oidc-provider|@medplum/(core|fhir-router))/' },
    ),
    forbid(
      'only-the-hospital-link-knows-fhir',
      { path: '^(apps|packages)/', pathNot: [isTest, '^apps/server/src/hospital/'] },
      { path: '@medplum/' },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(apps|dev)/[^/]+/(dist|\\.expo|node_modules)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default', 'types'],
    },
  },
};
