import { Component } from 'react';
import { View } from 'react-native';

export default class MapView extends Component {
  animateCamera = jest.fn();
  animateToRegion = jest.fn();
  fitToCoordinates = jest.fn();

  render() {
    return <View {...this.props} />;
  }
}

export const Marker = 'Marker';
export const Polyline = 'Polyline';
