import { Emitter } from '../../src/platform/Emitter';
import type { HomeWidget, WidgetContent } from '../../src/platform/services';
import { loadContentWithoutApp, type WidgetServices } from '../../src/widget/widgetContent';

export class FakeHomeWidget implements HomeWidget {
  readonly changes = new Emitter();
  /** Null until the widget is placed. */
  content: WidgetContent | null = null;

  async isPlaced(): Promise<boolean> {
    return this.content !== null;
  }

  async drawContent(content: WidgetContent): Promise<void> {
    this.content = content;
    this.changes.notifyListeners();
  }

  /** Draws the widget for the first time, as Android does when the user adds it. */
  async placeWidget(services: WidgetServices): Promise<void> {
    await this.drawContent(await loadContentWithoutApp(services));
  }
}
