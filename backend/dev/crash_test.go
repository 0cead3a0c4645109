package main

import (
	"bytes"
	"encoding/json"
	"flag"
	"fmt"
	"math/rand/v2"
	"net"
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenkeel/backend/api"
	"evenkeel/backend/internal/database"
	"evenkeel/backend/internal/models"
	"evenkeel/backend/internal/testserver"
)

const (
	serverProcessVariable = "RUN_AS_SERVER"
	writerCount           = 4
)

var killCount = flag.Int("kill-count", 3, "how many times TestAcknowledgedRecordsSurviveKills kills the server")

// TestMain lets the test binary run as the server, in a process that a test can kill.
func TestMain(m *testing.M) {
	if os.Getenv(serverProcessVariable) != "" {
		main()
		return
	}
	os.Exit(m.Run())
}

type serverProcess struct {
	command *exec.Cmd
	url     string
}

func startServerProcess(t *testing.T, databasePath string) serverProcess {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	address := listener.Addr().String()
	require.NoError(t, listener.Close())
	server := serverProcess{command: exec.CommandContext(t.Context(), os.Args[0]), url: "http://" + address}
	server.command.Env = append(os.Environ(), serverProcessVariable+"=1", "HTTP_ADDRESS="+address, "DATABASE_PATH="+databasePath)
	require.NoError(t, server.command.Start())
	require.Eventually(t, func() bool { return server.sendRequest(http.MethodGet, "/healthz", "", nil, nil) == nil }, time.Minute, 10*time.Millisecond)
	return server
}

func (s serverProcess) kill() {
	_ = s.command.Process.Kill()
	_ = s.command.Wait()
}

func (s serverProcess) sendRequest(method, path, token string, body, result any) error {
	content, err := json.Marshal(body)
	if err != nil {
		return err
	}
	request, err := http.NewRequest(method, s.url+path, bytes.NewReader(content))
	if err != nil {
		return err
	}
	request.Header.Set("Authorization", "Bearer "+token)
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return err
	}
	defer response.Body.Close()
	if response.StatusCode >= http.StatusBadRequest {
		return fmt.Errorf("%s %s returned status=%d", method, path, response.StatusCode)
	}
	if result == nil {
		return nil
	}
	return json.NewDecoder(response.Body).Decode(result)
}

func signIn(t *testing.T, databasePath string) api.VerifyResponse {
	server := startServerProcess(t, databasePath)
	defer server.kill()
	logins, err := loadTestLogins()
	require.NoError(t, err)
	require.NoError(t, server.sendRequest(http.MethodPost, "/auth/request-code", "", api.RequestCodeRequest{Email: logins.NewAccountEmail}, nil))
	var member api.VerifyResponse
	request := api.VerifyRequest{Email: logins.NewAccountEmail, Code: logins.Code, AgeConfirmed: true}
	require.NoError(t, server.sendRequest(http.MethodPost, "/auth/verify", "", request, &member))
	return member
}

// writeUntilKilled kills server after writeCount acknowledgements, while other writes are in flight.
// It returns the ids of all acknowledged records.
func writeUntilKilled(server serverProcess, token, idPrefix string, writeCount int) []string {
	acknowledgements := make(chan string)
	var writers sync.WaitGroup
	for writerIndex := range writerCount {
		writers.Go(func() {
			for writeIndex := 0; ; writeIndex++ {
				id := fmt.Sprintf("%s-%d-%d", idPrefix, writerIndex, writeIndex)
				if server.sendRequest(http.MethodPut, "/records/task/"+id, token, testserver.BuildTask(id, "Task", time.Now()), nil) != nil {
					return
				}
				acknowledgements <- id
			}
		})
	}
	go func() {
		writers.Wait()
		close(acknowledgements)
	}()
	var acknowledgedIDs []string
	for id := range acknowledgements {
		if acknowledgedIDs = append(acknowledgedIDs, id); len(acknowledgedIDs) == writeCount {
			server.kill()
		}
	}
	return acknowledgedIDs
}

func TestAcknowledgedRecordsSurviveKills(t *testing.T) {
	databasePath := filepath.Join(t.TempDir(), "test.db")
	member := signIn(t, databasePath)
	random := rand.New(rand.NewPCG(1, 2))
	var acknowledgedIDs []string
	for killIndex := range *killCount {
		writeCount := 1 + random.IntN(200)
		ids := writeUntilKilled(startServerProcess(t, databasePath), member.Token, fmt.Sprint(killIndex), writeCount)
		require.GreaterOrEqual(t, len(ids), writeCount)
		acknowledgedIDs = append(acknowledgedIDs, ids...)
	}

	db, err := database.Open(t.Context(), databasePath)
	require.NoError(t, err)
	defer db.Close()
	require.NoError(t, db.Read(t.Context()).CheckIntegrity())
	for _, id := range acknowledgedIDs {
		record, err := db.Read(t.Context()).FindRecord(member.UserID, models.RecordKey{Type: api.RecordTypeTask, ID: id})
		require.NoError(t, err)
		assert.NotNil(t, record, "id=%s", id)
	}
	t.Logf("killCount=%d acknowledgedCount=%d", *killCount, len(acknowledgedIDs))
}
