import cors from 'cors';
import express from 'express';
import { middleware as createOpenApiValidator } from 'express-openapi-validator';
import helmet from 'helmet';
import { pinoHttp } from 'pino-http';
import { authenticateUser, selectMembership } from '../access/middleware.js';
import { createAccountRouter, createAuthRouter } from '../accounts/routes.js';
import { createAlertRouter } from '../alerts/routes.js';
import { createAuditRouter } from '../audit/routes.js';
import { createCommandGroupRouter } from '../commands/groupRoutes.js';
import { createCommandRouter } from '../commands/routes.js';
import { createGatewayRouter } from '../gateways/routes.js';
import { createInviteRouter, createMemberRouter } from '../members/routes.js';
import { createRequestTimer } from '../metrics/instrumentation.js';
import { createNotificationRouter } from '../notifications/routes.js';
import { createOrganisationCreationRouter, createOrganisationRouter } from '../organisations/routes.js';
import { createParameterRouter } from '../parameters/routes.js';
import { createPolicyRouter } from '../policies/routes.js';
import { createReportRouter } from '../reports/routes.js';
import { createSiteRouter } from '../sites/routes.js';
import { createStatisticsRouter } from '../statistics/routes.js';
import { createCommissioningRouter } from '../units/commissioningRoutes.js';
import { createThresholdRouter } from '../thresholds/routes.js';
import { createUnitRouter } from '../units/routes.js';
import { handleError } from './errorHandler.js';
import { createHealthRouter } from './healthRoutes.js';
import { Problem } from './problems.js';
import { createTransportCheck } from './transport.js';

const MAX_BODY_SIZE = '256kb';

export function createApp(runtime, apiDocument) {
    const { config, logger } = runtime;
    const isTransportSecure = createTransportCheck(config);
    const app = express();
    app.set('trust proxy', config.trustedProxies ?? false);
    app.set('etag', false);

    app.use(createRequestTimer(runtime.metrics));
    app.use(pinoHttp({ logger, customLogLevel: getRequestLogLevel }));
    app.use(helmet());
    app.use(cors({ origin: config.corsOrigin ?? false, maxAge: 600 }));
    app.use((request, response, next) => {
        if (!isTransportSecure(request)) {
            throw new Problem('tls_required');
        }
        response.set('Cache-Control', 'no-store');
        request.context = { ...runtime };
        next();
    });
    app.use(express.json({ limit: MAX_BODY_SIZE, reviver: normaliseText }));
    if (runtime.additionalRouter) {
        // An entry point's own routes, which are not part of the API's contract.
        app.use(runtime.additionalRouter);
    }
    app.use(
        createOpenApiValidator({
            apiSpec: apiDocument,
            validateApiSpec: false,
            validateRequests: { allErrors: true },
            validateResponses: Boolean(config.validateResponses),
            fileUploader: false,
        }),
    );

    app.use(createHealthRouter());
    app.use(createAuthRouter());

    app.use(authenticateUser);
    app.use(createAccountRouter());
    app.use(createNotificationRouter());
    app.use(createOrganisationCreationRouter());
    app.use(createInviteRouter());

    app.use(selectMembership);
    app.use(createOrganisationRouter());
    app.use(createMemberRouter());
    app.use(createSiteRouter());
    app.use(createGatewayRouter());
    app.use(createUnitRouter());
    app.use(createCommissioningRouter());
    app.use(createParameterRouter());
    app.use(createCommandRouter());
    app.use(createCommandGroupRouter());
    app.use(createPolicyRouter());
    app.use(createThresholdRouter());
    app.use(createAlertRouter());
    app.use(createStatisticsRouter());
    app.use(createReportRouter());
    app.use(createAuditRouter());

    app.use(handleError);
    return app;
}

/** Trims every string of a body before validation, except passwords. */
function normaliseText(key, value) {
    return typeof value === 'string' && !key.endsWith('password') ? value.trim().toWellFormed() : value;
}

function getRequestLogLevel(request, response) {
    return response.statusCode >= 500 ? 'error' : 'info';
}
