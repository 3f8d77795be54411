import { z } from 'zod';

// zod would compile its checks with eval, which the content policy forbids.
z.config({ jitless: true });
