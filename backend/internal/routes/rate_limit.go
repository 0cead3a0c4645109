package routes

import (
	"time"

	"github.com/gin-gonic/gin"
	lru "github.com/hashicorp/golang-lru/v2"
	"golang.org/x/time/rate"

	"evenkeel/backend/internal/models"
)

const maxLimiterCount = 50_000

// RateLimit allows Burst requests at once, then one per Interval. The zero value allows all.
type RateLimit struct {
	Interval time.Duration
	Burst    int
}

// RateLimits apply per client IP on public routes, and per account on the others.
type RateLimits struct {
	PerIP     RateLimit
	PerMember RateLimit
}

// ProductionRateLimits are far above what the app sends, including a first sync.
var ProductionRateLimits = RateLimits{
	PerIP:     RateLimit{Interval: 2 * time.Second, Burst: 60},
	PerMember: RateLimit{Interval: 100 * time.Millisecond, Burst: 600},
}

func limitRate(limit RateLimit, getKey func(c *gin.Context) string) gin.HandlerFunc {
	// lru.New fails only for a size below 1.
	limiters, _ := lru.New[string, *rate.Limiter](maxLimiterCount)
	return handle(func(c *gin.Context) error {
		if limit.Burst == 0 {
			return nil
		}
		key := getKey(c)
		limiters.ContainsOrAdd(key, rate.NewLimiter(rate.Every(limit.Interval), limit.Burst))
		if limiter, exists := limiters.Get(key); exists && !limiter.Allow() {
			return models.NewRateLimitError(limit.Interval, "request rate exceeds one per %s after a burst of %d", limit.Interval, limit.Burst)
		}
		return nil
	})
}
