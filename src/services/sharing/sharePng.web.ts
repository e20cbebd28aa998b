export async function sharePng(
  base64: string,
  fileName: string
): Promise<void> {
  const type = 'image/png'
  const bytes = Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0))
  const files = [new File([bytes], fileName, { type })]
  if (navigator.canShare?.({ files })) {
    try {
      return await navigator.share({ files })
    } catch (error) {
      const { name } = error as Error
      if (name === 'AbortError') return
      // A browser refuses the sheet if drawing the picture outlasted the tap.
      if (name !== 'NotAllowedError') throw error
    }
  }
  const link = document.createElement('a')
  link.href = `data:${type};base64,${base64}`
  link.download = fileName
  link.click()
}
