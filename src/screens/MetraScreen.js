import Board from '../components/board/Board.js';

const MetraScreen = () => <Board board="metra" title="Metra" />;

export default MetraScreen;
