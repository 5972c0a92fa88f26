import type { AiClient } from '@core/ports/aiClient';

const ANSWER = `-- The preview asks no model, and always gives this answer.
SELECT TOP (10) c.Name, SUM(o.Total) AS Revenue
FROM dbo.Orders AS o
JOIN dbo.Customers AS c ON c.CustomerId = o.CustomerId
GROUP BY c.Name
ORDER BY Revenue DESC;`;

export const previewAiClient: AiClient = { suggest: async () => ANSWER };
