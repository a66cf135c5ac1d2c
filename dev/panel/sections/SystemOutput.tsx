import type { ReactNode } from "react";
import { type Output, useOutputStore } from "@/dev/standIns/outputs";

function openOutput({ content = "", kind }: Output): void {
  const type = kind === "pdf" ? "text/html;charset=utf-8" : "text/plain;charset=utf-8";
  window.open(URL.createObjectURL(new Blob([content], { type })));
}

export default function SystemOutput(): ReactNode {
  const outputs = useOutputStore((state) => state.outputs);
  const numberedOutputs = outputs.map((output, index) => ({ number: index + 1, output }));
  return (
    <fieldset>
      <legend>Notifications, sounds and shared files</legend>
      <ol>
        {numberedOutputs
          .filter(({ output }) => output.kind !== "haptic")
          .slice(-6)
          .map(({ number, output }) => (
            <li key={number}>
              {output.kind}: {output.summary}{" "}
              {output.content ? (
                <button onClick={() => openOutput(output)} type="button">
                  Open
                </button>
              ) : null}
            </li>
          ))}
      </ol>
    </fieldset>
  );
}
