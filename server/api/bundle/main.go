// Command bundle merges the per-feature files in spec/ into openapi.yaml.
package main

import (
	"bytes"
	"fmt"
	"log"
	"os"
	"path/filepath"

	"go.yaml.in/yaml/v3"
)

const header = "# Code generated from spec/*.yaml by `npm run generate`. DO NOT EDIT.\n"

func main() {
	if err := writeBundle("spec/*.yaml", "openapi.yaml"); err != nil {
		log.Fatal(err)
	}
}

func writeBundle(inputPattern, outputPath string) error {
	inputPaths, err := filepath.Glob(inputPattern)
	if err != nil {
		return err
	}
	bundle := map[string]any{}
	for _, inputPath := range inputPaths {
		if err := mergeFile(bundle, inputPath); err != nil {
			return fmt.Errorf("merge %s: %w", inputPath, err)
		}
	}
	output := bytes.NewBufferString(header)
	encoder := yaml.NewEncoder(output)
	encoder.SetIndent(2)
	if err := encoder.Encode(bundle); err != nil {
		return err
	}
	return os.WriteFile(outputPath, output.Bytes(), 0o644)
}

func mergeFile(bundle map[string]any, path string) error {
	content, err := os.ReadFile(path)
	if err != nil {
		return err
	}
	var fragment map[string]any
	if err := yaml.Unmarshal(content, &fragment); err != nil {
		return err
	}
	return mergeMaps(bundle, fragment)
}

// mergeMaps copies source into target recursively and rejects a value that both define.
func mergeMaps(target, source map[string]any) error {
	for key, value := range source {
		existing, exists := target[key]
		if !exists {
			target[key] = value
			continue
		}
		targetChild, isTargetMap := existing.(map[string]any)
		sourceChild, isSourceMap := value.(map[string]any)
		if !isTargetMap || !isSourceMap {
			return fmt.Errorf("%s is defined twice", key)
		}
		if err := mergeMaps(targetChild, sourceChild); err != nil {
			return fmt.Errorf("%s.%w", key, err)
		}
	}
	return nil
}
